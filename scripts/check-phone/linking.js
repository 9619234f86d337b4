/** `linked` is the `dependencies` of `react-native config`; `native` names what has native code. */
const linkingProblems = (linked, native) =>
  native.flatMap(name =>
    ['android', 'ios']
      .filter(platform => !linked[name]?.platforms[platform])
      .map(platform => `${name} is not linked on ${platform}`),
  );

/** `specs` are the libraries' codegen names; `generated` the paths that codegen wrote. */
const codegenProblems = (specs, generated) =>
  specs
    .filter(spec => !generated.some(path => path.includes(spec)))
    .map(spec => `Codegen wrote nothing for ${spec}`);

module.exports = {linkingProblems, codegenProblems};
