import { readFile } from "node:fs/promises";

interface JsonSchema {
  $ref?: string;
  format?: string;
  properties?: Record<string, JsonSchema>;
}

interface OperationObject {
  operationId: string;
  security: object[];
  parameters?: { name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  responses: Record<string, object>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
}

export const openApiDocument: OpenApiDocument = JSON.parse(
  await readFile(new URL("../../openapi.json", import.meta.url), "utf8"),
);

export type Operation = ReturnType<typeof describeOperation>;

/** Read from openapi.json, so that the tests that iterate over it cover every new route. */
export const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => describeOperation(path, method, operation)),
);

function describeOperation(path: string, method: string, operation: OperationObject) {
  const { operationId, security, parameters = [], requestBody, responses } = operation;
  const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const bodyProperties = resolveSchema(content?.schema ?? {}).properties ?? {};
  const inputSchemas = [
    ...parameters.map(({ schema }) => schema),
    ...Object.values(bodyProperties),
  ];
  return {
    operationId,
    method: method as "get" | "post" | "put" | "delete",
    path,
    mediaType,
    isPublic: security.length === 0,
    /** Every uuid in a request identifies a row that one user owns. */
    takesOwnedId: inputSchemas.some(({ format }) => format === "uuid"),
    successStatus: Number(Object.keys(responses)[0]),
  };
}

function resolveSchema(schema: JsonSchema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split("/").at(-1)!]! : schema;
}
