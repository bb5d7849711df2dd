/** The Kotlin spelling of the Java types that codegen emits. */
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

const toKotlinType = (javaType: string) => KOTLIN_TYPES[javaType] ?? javaType;

function findAll(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, capture = '']) => capture);
}

/** Returns the abstract methods in the form `hasKey(String, Promise): Unit`. */
export function parseJavaSpec(source: string): string[] {
  return Array.from(
    source.matchAll(/public abstract (\w+) (\w+)\(([^)]*)\)/g),
    ([, returnType = '', name, parameters = '']) => {
      const types = findAll(parameters, /(\w+) \w+/g).map(toKotlinType);
      return `${name}(${types.join(', ')}): ${toKotlinType(returnType)}`;
    },
  );
}

/** Returns the overriding methods in the form of `parseJavaSpec`. */
export function parseKotlinOverrides(source: string): string[] {
  return Array.from(
    source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g),
    ([, name, parameters = '', returnType = 'Unit']) =>
      `${name}(${findAll(parameters, /: (\w+)/g).join(', ')}): ${returnType}`,
  );
}

/** Returns the declared or defined instance methods, with whitespace normalized. */
export function parseObjectiveCMethods(source: string): string[] {
  return findAll(source, /^- (\([^;{]*)/gm).map(signature =>
    signature.trim().replace(/\s+/g, ' '),
  );
}
