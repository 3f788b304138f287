import { ScanFilter } from '../../src/domain/ScanFilter';

function recordDetections(detections: [text: string, nowMs: number, isPaused?: boolean][]) {
  const filter = new ScanFilter();
  return detections.map((detection) => filter.recordDetection(...detection));
}

test('a label held in view counts once, however long it stays', () => {
  expect(recordDetections([0, 1500, 3000, 4500].map((nowMs) => ['A', nowMs]))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('a label counts again after two seconds out of view', () => {
  expect(
    recordDetections([
      ['A', 0],
      ['A', 2000],
    ]),
  ).toEqual([true, true]);
});

test('two labels in view together count once each', () => {
  expect(
    recordDetections([
      ['A', 0],
      ['B', 100],
      ['A', 200],
      ['B', 300],
    ]),
  ).toEqual([true, true, false, false]);
});

test('a label that stays in view during a pause does not count again', () => {
  expect(
    recordDetections([
      ['A', 0],
      ['A', 1500, true],
      ['A', 3000],
    ]),
  ).toEqual([true, false, false]);
});

test('a label that appears during a pause counts after it', () => {
  expect(
    recordDetections([
      ['A', 0, true],
      ['A', 100],
    ]),
  ).toEqual([false, true]);
});

test('the last scanned label does not count again when scanning resumes in front of it', () => {
  const filter = new ScanFilter();
  filter.recordDetection('A', 0);

  filter.resumeScanning(60_000);

  expect(['A', 'B'].map((text) => filter.recordDetection(text, 60_500))).toEqual([false, true]);
});
