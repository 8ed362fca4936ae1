import {entrySchema, factSchema} from './schemas';

const buildValues = overrides => ({
  organization: 'Alder Logistics',
  startYear: '2022',
  startMonth: 7,
  endYear: '2025',
  endMonth: 6,
  isCurrent: false,
  ...overrides,
});

test.each([
  [{organization: ' '}, 'Enter a name.'],
  [{startYear: '22'}, 'Use four digits, like 2024.'],
  [{startYear: undefined}, 'Enter the start year.'],
  [{endYear: undefined, endMonth: null}, 'Enter the end year.'],
  [{endYear: '2021'}, 'The end is before the start.'],
  [{endYear: '2022'}, 'The end is before the start.'],
])('refuses an entry with %j', async (overrides, expectedMessage) => {
  await expect(entrySchema.validate(buildValues(overrides))).rejects.toThrow(expectedMessage);
});

test.each([
  {endYear: '2022', endMonth: null},
  {endYear: '20', isCurrent: true},
  {startYear: undefined, startMonth: null},
  {organization: undefined, role: 'Consultant'},
])('accepts an entry with %j', overrides => {
  expect(entrySchema.isValidSync(buildValues(overrides))).toBe(true);
});

test('names the limit of an over-long fact', async () => {
  await expect(factSchema.validate({text: 'x'.repeat(1001)})).rejects.toThrow(
    "That's 1001 characters. The limit is 1000.",
  );
});
