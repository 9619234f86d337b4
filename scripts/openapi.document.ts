import * as contract from '@companion/contract';
import * as z from 'zod';

const {companyRoute, routes} = contract;
const COMPONENTS = '#/components/schemas/';

const capitalised = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1);

/** The names that a generated client or server will give its types. */
function namedSchemas() {
  const names = z.registry<{id: string}>();
  const name = (id: string, schema: z.ZodType) => names.add(schema, {id});

  for (const [exported, value] of Object.entries(contract)) {
    if (value instanceof z.ZodType && exported !== 'openStatus') {
      name(capitalised(exported.replace(/Schema$/, '')), value);
    }
  }
  name('SignInSettings', contract.companySchema.shape.signIn);
  name('Holiday', contract.workCalendarSchema.shape.holidays.element);
  name('RequestPage', routes.listRequests.reply);
  name('AbsenceList', routes.listAbsences.reply);
  name('BookedLeaveList', routes.listBookedLeave.reply);
  name('EformTemplateList', routes.listEFormTemplates.reply);
  for (const option of contract.submissionSchema.options) {
    const kind = capitalised(option.shape.kind.value);
    name(`${kind}Submission`, option);
    name(`${kind}Payload`, option.shape.payload);
  }
  for (const option of contract.filedRequestSchema.options) {
    name(`Filed${capitalised(option.shape.kind.value)}`, option);
  }
  return names;
}
const names = namedSchemas();

const conversion: z.core.ToJSONSchemaParams = {
  // As input, objects stay open: unknown fields are ignored.
  io: 'input',
  // zod repeats formats as page-wide patterns, and bounds every integer.
  override({jsonSchema}) {
    if (jsonSchema.format) {
      delete jsonSchema.pattern;
    }
    for (const bound of ['minimum', 'maximum'] as const) {
      if (Math.abs(jsonSchema[bound] ?? 0) === Number.MAX_SAFE_INTEGER) {
        delete jsonSchema[bound];
      }
    }
  },
};

function componentSchemas() {
  const {schemas} = z.toJSONSchema(names, {
    ...conversion,
    uri: id => COMPONENTS + id,
  });
  for (const schema of Object.values(schemas)) {
    delete schema.$schema;
    delete schema.$id;
    delete schema.id;
  }
  return schemas;
}

function content(schema: z.ZodType, mediaType = 'application/json') {
  const id = names.get(schema)?.id;
  if (!id) {
    throw new Error('A route uses a schema that namedSchemas() does not name.');
  }
  return {[mediaType]: {schema: {$ref: COMPONENTS + id}}};
}

function parameters(place: 'path' | 'query', shape?: z.ZodObject) {
  const {properties = {}, required = []} = z.toJSONSchema(
    shape ?? z.object({}),
    conversion,
  );
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

const problem = (description: string) => ({
  description,
  content: content(contract.problemSchema, 'application/problem+json'),
});

const PROBLEMS = {
  Unauthorized: problem(
    'The token is missing, expired or revoked. The app refreshes it and repeats the call once.',
  ),
  Forbidden: problem(
    'The reason `mobileDisabled` or `accountInactive` blocks the app. Any other concerns this call only.',
  ),
  NotFound: problem('It does not exist, or is not this employee’s to see.'),
  Conflict: problem(
    'The reason is `alreadyDecided`, `changed` or `withdrawn`, and the current `item` or `request` is included.',
  ),
  Refused: problem('A rule forbids it. The user reads `detail`.'),
  Failed: {
    ...problem(
      'A decision is retried after 408, 429 or 5xx, and after any code that comes without problem details. Other refusals are final.',
    ),
    headers: {'Retry-After': {schema: {type: 'string'}}},
  },
};
const answer = (name: keyof typeof PROBLEMS) => ({
  $ref: `#/components/responses/${name}`,
});
const ANY_CALL = {
  401: answer('Unauthorized'),
  403: answer('Forbidden'),
  default: answer('Failed'),
};
const ACTION_REFUSALS = {
  404: answer('NotFound'),
  409: answer('Conflict'),
  422: answer('Refused'),
};

const REFUSALS: Partial<Record<contract.RouteName, object>> = {
  getApproval: {404: answer('NotFound')},
  decide: ACTION_REFUSALS,
  askQuestion: ACTION_REFUSALS,
  listApprovalChanges: {
    410: problem(
      'The reason is `cursorExpired`. The app fetches Pending afresh.',
    ),
  },
  postRequestMessage: ACTION_REFUSALS,
  getRequest: {404: answer('NotFound')},
  submitRequest: {422: answer('Refused')},
  withdrawRequest: {404: answer('NotFound'), 409: answer('Conflict')},
};

const headers = {
  Date: {
    description: 'The app tells what is overdue by this clock.',
    schema: {type: 'string'},
  },
};

function requestBody({body, filePart}: contract.Route) {
  if (filePart) {
    const schema = {
      type: 'object',
      required: [filePart],
      properties: {[filePart]: {type: 'string', format: 'binary'}},
    };
    return {required: true, content: {'multipart/form-data': {schema}}};
  }
  return body && {required: true, content: content(body)};
}

const LISTS_OF_KINDS: contract.Route[] = [
  routes.listRequests,
  routes.pollAlerts,
];
const ACCEPT_KINDS = {
  name: contract.ACCEPT_KINDS_HEADER,
  in: 'header',
  required: false,
  description: `Comma-separated. Send these kinds only if they are listed here: ${contract.OPT_IN_KINDS.join(', ')}.`,
  schema: {type: 'string'},
};

const operation = (
  operationId: string,
  route: contract.Route,
  refusals: object,
) => ({
  operationId,
  summary: route.summary,
  'x-feature': route.feature,
  description:
    route.feature && `Called only if the profile offers \`${route.feature}\`.`,
  tags: ['ERP'],
  parameters: [
    ...parameters('path', route.params),
    ...parameters('query', route.query),
    ...(LISTS_OF_KINDS.includes(route) ? [ACCEPT_KINDS] : []),
  ],
  requestBody: requestBody(route),
  responses: {
    ...(route.reply
      ? {200: {description: 'Done.', headers, content: content(route.reply)}}
      : {204: {description: 'Done.'}}),
    ...refusals,
  },
});

const PDF_DOWNLOAD = {
  operationId: 'downloadPdf',
  summary: 'The PDF of one version of a document.',
  description: `The ERP chooses this address and gives it as an item’s \`pdfUrl\`. It must be on one of the company’s \`origins\`, and the file at most ${contract.MAX_PDF_BYTES} bytes.`,
  tags: ['ERP'],
  parameters: parameters('path', z.object({pdfPath: z.string()})),
  responses: {
    200: {description: 'The whole file.', content: {'application/pdf': {}}},
    404: answer('NotFound'),
    409: answer('Conflict'),
    ...ANY_CALL,
  },
};

const server = (name: string, example: string) => [
  {url: `{${name}}`, variables: {[name]: {default: example}}},
];

function paths() {
  const byPath: Record<string, object> = {};
  const add = ({path, method}: contract.Route, described: object) => {
    const template = path.replace(/:(\w+)/g, '{$1}');
    byPath[template] = {...byPath[template], [method.toLowerCase()]: described};
  };

  add(companyRoute, {
    ...operation('getCompany', companyRoute, {
      404: {description: 'Unknown company. The body is not read.'},
    }),
    tags: ['Resolver'],
    servers: server('resolverUrl', 'https://resolver.example.com'),
    security: [],
  });
  for (const name of Object.keys(routes) as contract.RouteName[]) {
    const refusals = {...REFUSALS[name], ...ANY_CALL};
    add(routes[name], operation(name, routes[name], refusals));
  }
  return {...byPath, '/{pdfPath}': {get: PDF_DOWNLOAD}};
}

export const openApiDocument = (version: string) => ({
  openapi: '3.1.0',
  info: {
    title: 'Employee approvals and requests',
    version,
    description:
      'What the phone app asks of a resolver and of a company’s ERP. Unknown fields are ignored, and no call redirects. See connecting-an-erp.md. Written by `npm run openapi` from packages/contract.',
  },
  servers: server('apiBaseUrl', 'https://erp.example.com/mobile'),
  security: [{accessToken: []}],
  tags: [
    {name: 'Resolver', description: 'Finds a company’s ERP.'},
    {name: 'ERP', description: 'Acts as the signed-in employee.'},
  ],
  paths: paths(),
  components: {
    securitySchemes: {
      accessToken: {
        type: 'http',
        scheme: 'bearer',
        description: 'From the company’s `signIn.tokenEndpoint`.',
      },
    },
    responses: PROBLEMS,
    schemas: componentSchemas(),
  },
});
