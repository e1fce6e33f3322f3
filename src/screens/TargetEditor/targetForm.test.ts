import { buildFormatter } from '../../../test/builders';
import { createTargetFormSchema, getInitialValues } from './targetForm';

const TA_TARGET = { enabled: true, min: 60, ideal: 80, max: 120 };

function parseEdits(edits, format = buildFormatter()) {
  const values = { ...getInitialValues('ta', TA_TARGET, format), ...edits };
  return createTargetFormSchema('ta', TA_TARGET, format).safeParse(values);
}

test('keeps an asymmetric range as typed', () => {
  expect(parseEdits({ min: '75' }).data).toEqual({ ...TA_TARGET, min: 75 });
});

test.each([
  [{ min: '130' }, 'max'],
  [{ min: '90' }, 'ideal'],
  [{ min: '' }, 'min'],
  [{ max: '-1' }, 'max'],
])('reports %j on %s only', (edits, field) => {
  expect(parseEdits(edits).error.issues.map(({ path }) => path)).toEqual([[field]]);
});

describe('in German degrees', () => {
  const format = buildFormatter({ unitOverrides: { alkalinity: 'germanDegree' } });

  test('converts the edited bound and leaves the others unchanged', () => {
    expect(parseEdits({ ideal: '5' }, format).data).toEqual({
      ...TA_TARGET,
      ideal: expect.closeTo(89.2, 1),
    });
  });

  test('accepts an ideal equal to the displayed maximum', () => {
    expect(parseEdits({ ideal: '6.7' }, format).data.ideal).toBe(120);
  });
});
