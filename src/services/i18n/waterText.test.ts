import { buildAddition, buildFormatter, buildTest, NOW } from '../../../test/builders';
import { assessScenario, BALANCED_VALUES, STABILIZER_DOSE } from '../../../test/waterScenario';
import { formatGuidance, formatNoIndexReason, formatSwimWarning, formatVerdict } from './waterText';

const format = buildFormatter({ dateFormat: 'dmy' });

function assessValues(values, additions = []) {
  return assessScenario({ tests: [buildTest({ ...BALANCED_VALUES, ...values })], additions });
}

it.each([
  ['en', { fc: 1, ph: 8 }, 'Chlorine is low, pH is high'],
  ['en', { ph: 8 }, 'pH is high'],
  ['en', { fc: 1, ph: 8, ta: 150, ch: 100 }, 'Chlorine is low, pH is high and 2 more'],
  ['es', { fc: 1, ta: 40 }, 'Cloro bajo, alcalinidad baja'],
  ['fr', { ph: 8, ta: 150 }, 'pH élevé, alcalinité élevée'],
])('formats the verdict in %s for %j', (language, values, expected) => {
  expect(formatVerdict(assessValues(values).verdict, buildFormatter({ language }))).toBe(expected);
});

it.each([
  [{ fc: 1 }, [], 'Raise free chlorine to 6\u00a0ppm.'],
  [{ ph: 8, ta: 120 }, [buildAddition()], 'Added 12:00, retest after 16:00.'],
  [
    { cya: 20, ph: 7.8 },
    [buildAddition(STABILIZER_DOSE)],
    'Added 12:00, retest after 22 Jul, 12:00.',
  ],
])('formats the first guidance for %j', (values, additions, expected) => {
  const { guidance, states } = assessValues(values, additions);
  expect(formatGuidance(guidance[0], states, format, NOW)).toBe(expected);
});

it('gives a swim limit in display units', () => {
  const [warning] = assessValues({ temperature: 41 }).swimWarnings;
  expect(formatSwimWarning(warning, format, NOW)).toBe('Temperature is over 104\u00a0°F.');
});

it('names the missing inputs of an index', () => {
  const { indices } = assessScenario({ tests: [buildTest({ ph: 7.5, ta: 80 })] });
  expect(formatNoIndexReason(indices.lsi, format)).toBe(
    'Test calcium and temperature to see this index.',
  );
});
