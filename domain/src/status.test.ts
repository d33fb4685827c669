import { expect, test } from 'vitest';
import { requireAllowed, statusAfter } from './status.ts';

test.each([
  [['lapCompleted'], 'captured'],
  [['lapCompleted', 'retaken'], 'captured'],
  [['lapCompleted', 'saved', 'processingFailed'], 'failed'],
  [['lapCompleted', 'saved', 'processed', 'published'], 'published'],
  [['lapCompleted', 'saved', 'processed', 'published', 'edited'], 'ready'],
  [['lapCompleted', 'saved', 'processed', 'published', 'retaken'], 'processing'],
  [['lapCompleted', 'saved', 'lapRestarted', 'processed'], 'draft'],
  [['edited', 'saved', 'published'], 'draft'],
])('%j takes a draft to %s', (events, status) => {
  expect(events.reduce(statusAfter, 'draft')).toBe(status);
});

test('a refusal names the missing step', () => {
  expect(() => requireAllowed('captured', 'published')).toThrow('Save the spin in the editor first');
  expect(() => requireAllowed('failed', 'saved')).not.toThrow();
});
