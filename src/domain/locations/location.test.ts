import { buildDraft } from '../../../test/builders/location';
import { locationDraftSchema } from './location';

const getIssue = (fields) => locationDraftSchema.safeParse(buildDraft(fields)).error?.issues[0].message;

describe('locationDraftSchema', () => {
  it('counts its limits in code points', () => {
    expect(getIssue({ name: '🌄'.repeat(80), notes: '🌄'.repeat(10_000) })).toBeUndefined();
  });

  it.each([
    ['a blank name', { name: '  ' }, 'required'],
    ['a name of 81 characters', { name: 'a'.repeat(81) }, 'tooLong'],
    ['notes of 10,001 characters', { notes: 'a'.repeat(10_001) }, 'tooLong'],
    ['a NUL', { notes: 'a\0' }, 'invalidCharacter'],
    ['an unpaired surrogate', { name: 'a\ud83c' }, 'invalidCharacter'],
  ])('refuses %s', (_description, fields, issue) => {
    expect(getIssue(fields)).toBe(issue);
  });
});
