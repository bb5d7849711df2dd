import {
  parseJavaSpec,
  parseKotlinOverrides,
  parseObjectiveCMethods,
} from '../../scripts/checkNative/methodSignatures';

it('translates an abstract Java method to Kotlin types', () => {
  expect(
    parseJavaSpec('public abstract void buy(String id, boolean isYearly);'),
  ).toEqual(['buy(String, Boolean): Unit']);
});

it('reads the parameter and return types of Kotlin overrides only', () => {
  const source = `
    override fun buy(id: String, isYearly: Boolean) {}
    override fun getCount(): Double = 1.0
    private fun readCount(): Int = 1`;

  expect(parseKotlinOverrides(source)).toEqual([
    'buy(String, Boolean): Unit',
    'getCount(): Double',
  ]);
});

it.each([
  ['declaration', '- (void)buy:(NSString *)name\n   isYearly:(BOOL)isYearly;'],
  ['definition', '- (void)buy:(NSString *)name isYearly:(BOOL)isYearly\n{\n}'],
])('normalizes an Objective-C %s', (_, source) => {
  expect(parseObjectiveCMethods(source)).toEqual([
    '(void)buy:(NSString *)name isYearly:(BOOL)isYearly',
  ]);
});
