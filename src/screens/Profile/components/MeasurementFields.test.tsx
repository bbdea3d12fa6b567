import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildProfile } from '@test/factories/account';
import { renderScreen } from '@test/renderScreen';

import type { Question } from '../parseAnswer';
import type { ProfileAnswers } from '../profileDraft';
import { useAnswerForm } from '../useAnswerForm';
import { AnswerField } from './AnswerField';
import { TICK_SPACING } from './Ruler';

function renderField(question: Question, answers: ProfileAnswers) {
  return renderScreen(function Field() {
    return <AnswerField question={question} form={useAnswerForm(question, answers, jest.fn())} />;
  });
}

/** A positive `tickCount` moves towards higher values. */
function dragRuler(tickCount: number) {
  const translationX = -tickCount * TICK_SPACING;
  return act(async () =>
    fireGestureHandler(getByGestureTestId('ruler'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

it('leaves the field empty until she types or drags', async () => {
  await renderField('height', { unitSystem: 'metric' });

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('');
});

it('drags from the typed value', async () => {
  await renderField('weight', { unitSystem: 'metric' });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Weight'), '82,2'));

  await dragRuler(3);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('85');
});

it('carries dragged inches into feet', async () => {
  await renderField('height', { unitSystem: 'imperial', heightCm: 180 });

  await dragRuler(2);

  expect(screen.getByLabelText('Feet')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Inches')).toHaveDisplayValue('1');
});

it('stops the target weight at the lowest healthy whole number', async () => {
  await renderField('targetWeight', buildProfile({ heightCm: 165 }));

  await dragRuler(-30);

  expect(screen.getByLabelText('Target weight')).toHaveDisplayValue('51');
});

it('stops the year of birth at 18 years ago', async () => {
  await renderField('birthYear', { unitSystem: 'metric' });

  await dragRuler(30);

  expect(screen.getByLabelText('Year of birth')).toHaveDisplayValue('2009');
});

it('does not encourage a target weight above the limit', async () => {
  await renderField('targetWeight', buildProfile());

  fireEvent.changeText(screen.getByLabelText('Target weight'), '640');

  expect(screen.queryByText(/more than today/)).not.toBeOnTheScreen();
});

it('does not encourage a pregnant member to lose weight', async () => {
  await renderField('targetWeight', buildProfile({ isPregnantOrBreastfeeding: true }));

  expect(screen.getByText(/^We'll keep that for later/)).toBeOnTheScreen();
});
