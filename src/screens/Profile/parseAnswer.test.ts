import { buildProfile } from '@test/factories/account';

import { parseAnswer, type Question } from './parseAnswer';
import { convertDraft, createDraft, type ProfileAnswers, type ProfileDraft } from './profileDraft';
import {
  calculateMinHealthyWeightKg,
  MAX_KCAL_TARGET,
  PROFILE_LIMITS,
  roundUpToTypedWeight,
} from './profileLimits';
import openApi from '../../../server/openapi.json';

function parseTyped(
  question: Question,
  typed: Partial<ProfileDraft>,
  answers: ProfileAnswers = { unitSystem: 'metric' },
) {
  return parseAnswer(question, { ...createDraft(answers), ...typed }, { answers, currentYear: 2027 });
}

const declinedWith = (text: string) => ({ error: expect.stringContaining(text) });

it("uses the server's limits", () => {
  const { properties } = openApi.components.schemas.ProfileInput;
  expect(properties).toMatchObject(PROFILE_LIMITS);
  expect(properties.kcalOverride.anyOf[0]).toMatchObject({ maximum: MAX_KCAL_TARGET });
});

describe('name', () => {
  it('collapses whitespace', () => {
    expect(parseTyped('name', { displayName: '  Test   Member ' })).toEqual({
      patch: { displayName: 'Test Member' },
    });
  });

  it('declines a blank name', () => {
    expect(parseTyped('name', { displayName: ' ' })).toEqual(declinedWith('Enter your name'));
  });
});

describe('birth year', () => {
  it('accepts a member who turns 18 this year', () => {
    expect(parseTyped('birthYear', { birthYear: '2009' })).toEqual({ patch: { birthYear: 2009 } });
  });

  it.each([
    ['2010', 'aged 18 and over'],
    ['92', 'four digits'],
    ['2090', 'four digits'],
  ])('declines %p', (birthYear, expectedText) => {
    expect(parseTyped('birthYear', { birthYear })).toEqual(declinedWith(expectedText));
  });
});

describe('height', () => {
  it('reads empty inches as zero', () => {
    expect(parseTyped('height', { unitSystem: 'imperial', height: '5' })).toMatchObject({
      patch: { heightCm: 152 },
    });
  });

  it('names the range for a height typed in metres', () => {
    expect(parseTyped('height', { height: '1.65' })).toEqual(declinedWith('between 100 cm and 250 cm'));
  });

  it('declines a height at which the saved target weight is unhealthy', () => {
    const profile = buildProfile({ heightCm: 150, targetWeightKg: 47 });
    expect(parseTyped('height', { height: '170' }, profile)).toEqual(declinedWith('at least 53.5 kg'));
  });
});

describe('weight', () => {
  it.each(['68,4', ' 68.4 '])('reads %p as 68.4 kg', (weight) => {
    expect(parseTyped('weight', { weight })).toMatchObject({ patch: { weightKg: 68.4 } });
  });

  it('converts the typed value when the units change', () => {
    expect(convertDraft(createDraft({ unitSystem: 'metric', weightKg: 69.4 }), 'imperial').weight).toBe(
      '153',
    );
  });
});

describe('target weight', () => {
  it('accepts 47 kg at 150 cm', () => {
    expect(
      parseTyped('targetWeight', { targetWeight: '47' }, { unitSystem: 'metric', heightCm: 150 }),
    ).toEqual({ patch: { targetWeightKg: 47 } });
  });

  it('declines 47 kg at 170 cm with the lowest accepted value', () => {
    expect(
      parseTyped('targetWeight', { targetWeight: '47' }, { unitSystem: 'metric', heightCm: 170 }),
    ).toEqual(declinedWith('53.5 kg'));
  });

  it.each(['metric', 'imperial'] as const)('suggests a healthy %s minimum at every height', (units) => {
    for (let heightCm = 100; heightCm <= 250; heightCm++) {
      const minWeightKg = calculateMinHealthyWeightKg(heightCm);
      const excessKg = roundUpToTypedWeight(minWeightKg, units) - minWeightKg;
      expect(excessKg).toBeGreaterThanOrEqual(0);
      expect(excessKg).toBeLessThan(0.1);
    }
  });
});

describe('calories', () => {
  it('reads a thousands separator', () => {
    expect(parseTyped('calories', { kcalOverride: '1,500' }, buildProfile())).toEqual({
      patch: { kcalOverride: 1500 },
    });
  });

  it('clears the override when the field is empty', () => {
    expect(parseTyped('calories', { kcalOverride: '' }, buildProfile({ kcalOverride: 1500 }))).toEqual({
      patch: { kcalOverride: null },
    });
  });

  it("declines a target below the profile's minimum", () => {
    expect(parseTyped('calories', { kcalOverride: '1500' }, buildProfile({ minKcalTarget: 1953 }))).toEqual(
      declinedWith('between 1,953 and'),
    );
  });
});
