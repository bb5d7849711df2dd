import {
  createNumberInputSchema,
  createOptionalNumberInputSchema,
} from '../../src/utils/numberInput';

const integerSchema = createNumberInputSchema(
  { min: 16, max: 4096 },
  'integer',
);
const decimalSchema = createNumberInputSchema({ min: 0, max: 2 }, 'decimal');

test.each([
  '2048',
  ' 2048 ',
  '2,048',
  '2.048',
  '2 048',
  '2\u00a0048',
  '２０４８',
  '2’048',
  '٢٠٤٨',
  '۲۰۴۸',
  '२०४८',
  '+2048',
  '2048.0',
])('reads the integer text %j as 2048', text => {
  expect(integerSchema.parse(text)).toBe(2048);
});

test.each(['0.7', '0,7', ',7', ' 0.70\n', '0,700', '٠٫٧'])(
  'reads the decimal text %j as 0.7',
  text => {
    expect(decimalSchema.parse(text)).toBe(0.7);
  },
);

test.each(['', 'abc', '15', '4097', '-20', '20.5', '0x20', '1e2', '20 tokens'])(
  'rejects the integer text %j with the range',
  text => {
    expect(
      integerSchema.safeParse(text).error?.issues.map(issue => issue.message),
    ).toEqual(['Enter a whole number from 16 to 4,096.']);
  },
);

test('rejects a comma when both its readings are in range', () => {
  const speedSchema = createNumberInputSchema(
    { min: 0.1, max: 100_000 },
    'decimal',
  );
  expect(speedSchema.safeParse('1,200').error?.issues[0]?.message).toMatch(
    /thousands or decimals/,
  );
});

test('reads a decimal comma when the range excludes the thousands reading', () => {
  expect(decimalSchema.parse('1,200')).toBe(1.2);
});

test('reads blank optional text as null', () => {
  expect(
    createOptionalNumberInputSchema({ min: 1, max: 5 }, 'integer').parse('  '),
  ).toBeNull();
});
