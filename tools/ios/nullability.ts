import { capturesOf, readFiles } from './sourceFiles';

// Swift force-unwraps whatever comes from a header with no nullability, and
// React Native's development classes return nil in a Release build.

const HEADER_FOLDERS = ['React', 'Libraries', 'scripts/codegen/templates'];
const ANNOTATED = /NS_ASSUME_NONNULL_BEGIN(.*?)NS_ASSUME_NONNULL_END/gs;
const CLASS_NAME = /@interface (\w+) :/g;
/** NSObject's initializer, or a member followed by `?.` or `??`. */
const NIL_SAFE_USE = /^(\(\)|\.\w+(\([^()]*\))?(\?\.|\s+\?\?))/;

export interface NullabilitySources {
  swift: string;
  headers: string[];
}

export const readNullabilitySources = (root: string): NullabilitySources => ({
  swift: readFiles(root, 'ios/LeaveTime', /\.swift$/).join('\n'),
  headers: HEADER_FOLDERS.flatMap(folder =>
    readFiles(root, `node_modules/react-native/${folder}`, /\.h$|H\.template$/),
  ),
});

export function nullabilityProblems({ swift, headers }: NullabilitySources) {
  const annotatedClasses = headers
    .flatMap(header => capturesOf(ANNOTATED, header))
    .flatMap(region => capturesOf(CLASS_NAME, region));
  const code = swift.replace(/\/\/.*/g, '');
  return [...code.matchAll(/\b(RCT\w+)(?=(\.\w+)?)/g)]
    .filter(
      ({ 0: name, index }) =>
        !annotatedClasses.includes(name) &&
        !NIL_SAFE_USE.test(code.slice(index + name.length)),
    )
    .map(
      ([name, , member = '']) =>
        `${name}${member} may be nil, as its header has no nullability: follow it with ?? or ?.`,
    );
}
