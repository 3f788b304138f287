from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from kirkit.core.clock import get_now
from kirkit.core.errors import AlreadyExistsError, ApplicationError, ErrorCode
from kirkit.domain.permissions import Role
from kirkit.domain.plans import TRIAL_DURATION
from kirkit.features.auth import schemas
from kirkit.features.auth.passwords import hash_password, verify_password
from kirkit.features.auth.sessions import start_auth_session
from kirkit.features.common.collections import SyncedCollection, build_flat_loader
from kirkit.features.common.runtime import Runtime
from kirkit.features.price_list.defaults import build_default_price_items
from kirkit.models.business import Business
from kirkit.models.user import User

USERS = SyncedCollection("users", User, build_flat_loader(schemas.User, User))


async def find_user_by_email(runtime: Runtime, email: str) -> User | None:
    async with runtime.database.open_snapshot() as session:
        return await session.scalar(select(User).where(User.email == email))


async def create_business(runtime: Runtime, request: schemas.RegisterRequest) -> schemas.AuthTokens:
    password_hash = await hash_password(runtime.settings, request.password)
    async with runtime.database.open_transaction() as session:
        business = Business(
            id=request.business_id or uuid4(),
            name=request.business_name,
            language=request.language,
            trial_ends_at=get_now() + TRIAL_DURATION,
        )
        session.add(business)
        await session.flush()
        user = User(
            business_id=business.id,
            version=business.version,
            email=request.email,
            password_hash=password_hash,
            display_name=request.display_name,
            role=Role.ADMIN,
        )
        session.add_all([user, *build_default_price_items(business)])
        await session.flush()
        return await start_auth_session(session, runtime.settings, user)


async def register_business(runtime: Runtime, request: schemas.RegisterRequest) -> schemas.AuthTokens:
    try:
        return await create_business(runtime, request)
    except IntegrityError as error:
        user = await find_user_by_email(runtime, request.email)
        if user is None:
            raise AlreadyExistsError("Business", request.business_id) from error
        if user.business_id != request.business_id:
            raise ApplicationError(ErrorCode.EMAIL_TAKEN, f"{request.email} already has an account") from error
    return await sign_in_user(runtime, request.email, request.password)


async def sign_in_user(runtime: Runtime, email: str, password: str) -> schemas.AuthTokens:
    user = await find_user_by_email(runtime, email)
    if user is None:
        # Takes as long as a verification, so the response time does not reveal which addresses have accounts.
        await hash_password(runtime.settings, password)
    if user is None or not await verify_password(password, user.password_hash):
        raise ApplicationError(ErrorCode.INVALID_CREDENTIALS, "The email or password is wrong", 401)
    if not user.active:
        raise ApplicationError(ErrorCode.ACCOUNT_DISABLED, "The user is deactivated", 403)
    async with runtime.database.open_transaction() as session:
        return await start_auth_session(session, runtime.settings, user)
