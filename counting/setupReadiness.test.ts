import {START_AT, ZONE} from '../test/builders';
import {buildFix} from '../test/fixBuilders';
import {getSetupReadiness} from './setupReadiness';

test.each([
  ['no fix', null, false, 'no_fix'],
  ['an invalid fix', buildFix(0, {accuracyM: 0}), false, 'no_fix'],
  ['a fix aged 30 s', buildFix(0, {at: START_AT - 30_000}), true, null],
  ['an older fix', buildFix(0, {at: START_AT - 30_001}), false, 'no_fix'],
  ['a fix 5 s ahead', buildFix(0, {at: START_AT + 5_000}), true, null],
  ['accuracyM 40', buildFix(0, {accuracyM: 40}), true, null],
  ['accuracyM 41', buildFix(0, {accuracyM: 41}), true, 'marginal_accuracy'],
  ['accuracyM 50', buildFix(0, {accuracyM: 50}), true, 'marginal_accuracy'],
  ['accuracyM 51', buildFix(0, {accuracyM: 51}), false, 'poor_accuracy'],
  ['a fix inside', buildFix(39), true, null],
  ['a fix in the band', buildFix(41), true, 'outside_zone'],
])('judges %s', (_name, fix, canConfirm, hint) => {
  expect(getSetupReadiness(fix, ZONE, START_AT)).toEqual({canConfirm, hint});
});

test('cannot confirm without a zone', () => {
  expect(getSetupReadiness(buildFix(0), null, START_AT).canConfirm).toBe(false);
});
