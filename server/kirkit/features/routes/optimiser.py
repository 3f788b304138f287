"""Runs the solver in worker processes, so that it never delays the event loop."""

import os
from importlib import import_module

from anyio import BrokenWorkerProcess, CapacityLimiter, fail_after, to_process

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.features.routes.schemas import OptimiseRequest, OptimiseResponse

# Applies to the wait for a free worker, and again to the solver.
OPTIMISER_TIMEOUT_S = 10
# A timeout kills the worker, so with a short one a loaded machine would never finish starting any.
WORKER_START_TIMEOUT_S = 60
# On a saturated core, a process with this niceness still gets about a tenth of the time.
WORKER_NICENESS = 10
# Half of the cores stay free for the API and PostgreSQL.
WORKER_LIMITER = CapacityLimiter(max(1, (os.cpu_count() or 1) // 2))


def prepare_worker() -> None:
    import_module("kirkit.features.routes.solver")


def solve_in_worker(request: OptimiseRequest) -> OptimiseResponse:
    # Imported here so that only the workers load OR-Tools, with NumPy and pandas.
    from kirkit.features.routes.solver import solve_request

    # Lowering the niceness needs privileges, and the server itself may run above WORKER_NICENESS.
    os.nice(max(0, WORKER_NICENESS - os.nice(0)))
    return solve_request(request)


async def run_solver(request: OptimiseRequest, timeout_s: float) -> OptimiseResponse:
    with fail_after(timeout_s):
        await WORKER_LIMITER.acquire()
    try:
        # The pool hands out its most recently used worker, so the second call gets the prepared one.
        with fail_after(WORKER_START_TIMEOUT_S):
            await to_process.run_sync(prepare_worker, cancellable=True)
        with fail_after(timeout_s):
            return await to_process.run_sync(solve_in_worker, request, cancellable=True)
    finally:
        WORKER_LIMITER.release()


async def optimise_stops(request: OptimiseRequest, timeout_s: float = OPTIMISER_TIMEOUT_S) -> OptimiseResponse:
    try:
        return await run_solver(request, timeout_s)
    except (TimeoutError, BrokenWorkerProcess) as error:
        message = f"The optimiser gave no result for stop_count={len(request.stops)} within timeout_s={timeout_s}"
        raise ApplicationError(ErrorCode.SERVICE_UNAVAILABLE, message, 503) from error
