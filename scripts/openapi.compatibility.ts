import {isDeepStrictEqual} from 'node:util';
import {DEFAULT_FEATURES, OPT_IN_KINDS} from '@companion/contract';

// Either side of a call may be the older one, so nothing that exists may be loosened or tightened.

interface Schema {
  $ref?: string;
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  anyOf?: Schema[];
  oneOf?: Schema[];
  enum?: string[];
  const?: string;
}

interface Body {
  $ref?: string;
  content?: Record<string, {schema?: Schema}>;
}

interface Operation {
  'x-feature'?: string;
  parameters: {name: string; required: boolean; schema: Schema}[];
  requestBody?: Body;
  responses: Record<string, Body>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: {
    schemas: Record<string, Schema>;
    responses: Record<string, Body>;
  };
}

const NOT_CONSTRAINTS = [
  'description',
  'properties',
  'required',
  'items',
  'anyOf',
  'oneOf',
  'enum',
];

const isIn = (names: readonly string[], name = '') => names.includes(name);

function resolve<Part extends {$ref?: string}>(
  part: Part,
  named: Record<string, Part>,
): Part {
  const target = named[part.$ref?.split('/').at(-1) ?? ''];
  return target ? resolve(target, named) : part;
}

/** An operation's parameters and bodies as one object schema. */
function schemaOf(operation: Operation, {components}: OpenApiDocument): Schema {
  const {parameters, requestBody, responses} = operation;
  const bodies = Object.entries({
    body: requestBody ?? {},
    ...responses,
  }).flatMap(([name, body]) =>
    Object.entries(
      resolve(body, components.responses).content ?? {none: {}},
    ).map(([type, {schema = {}}]) => [`${name}(${type})`, schema]),
  );
  return {
    properties: Object.fromEntries([
      ...parameters.map(({name, schema}) => [name, schema]),
      ...bodies,
    ]),
    required: parameters.flatMap(({name, required}) => (required ? name : [])),
  };
}

const operationsOf = ({paths}: OpenApiDocument) =>
  new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );

/** What in `current` would break a server or an app that was built to `released`. */
export function breakingChanges(
  released: OpenApiDocument,
  current: OpenApiDocument,
) {
  const outline = (schema: Schema, {components}: OpenApiDocument) => {
    const resolved = resolve(schema, components.schemas);
    const {properties, items, required = [], anyOf, oneOf} = resolved;
    const variants = (anyOf ?? oneOf ?? []).filter(
      variant =>
        !isIn(
          OPT_IN_KINDS,
          resolve(variant, components.schemas).properties?.kind?.const,
        ),
    );
    const children: Record<string, Schema> = {
      ...properties,
      ...(items && {items}),
      ...Object.fromEntries(variants.entries()),
    };
    return {
      children,
      constraints: {
        ...Object.fromEntries(
          Object.entries(resolved).filter(
            ([keyword]) => !isIn(NOT_CONSTRAINTS, keyword),
          ),
        ),
        required: [...required].sort(),
        enum: resolved.enum?.filter(value => !isIn(OPT_IN_KINDS, value)).sort(),
        variants: variants.length,
      },
    };
  };

  function compare(place: string, before: Schema, after?: Schema): string[] {
    if (!after) {
      return [`${place} was removed`];
    }
    const [was, is] = [outline(before, released), outline(after, current)];
    return isDeepStrictEqual(was.constraints, is.constraints)
      ? Object.entries(was.children).flatMap(([name, child]) =>
          compare(`${place} ${name}`, child, is.children[name]),
        )
      : [
          `${place} changed from ${JSON.stringify(was.constraints)} to ${JSON.stringify(is.constraints)}`,
        ];
  }

  const [before, after] = [operationsOf(released), operationsOf(current)];
  return [
    ...[...before].flatMap(([name, operation]) => {
      const now = after.get(name);
      return compare(
        name,
        schemaOf(operation, released),
        now && schemaOf(now, current),
      );
    }),
    ...[...after].flatMap(([name, {'x-feature': feature}]) =>
      before.has(name) || (feature && !isIn(DEFAULT_FEATURES, feature))
        ? []
        : `${name} is new, and needs a new feature`,
    ),
  ];
}
