import { writeFile } from "node:fs/promises";
import { buildOpenApiDocument } from "../http/openApi.ts";
import { routes } from "../routes.ts";

const OUTPUT_URL = new URL("../../openapi.json", import.meta.url);

await writeFile(OUTPUT_URL, `${JSON.stringify(buildOpenApiDocument(routes), null, 2)}\n`);
