import { z } from "zod";
import { uuidParamsSchema } from "../../http/fieldSchemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { photoSlotSchema, reportSchema } from "../reports/schemas.ts";
import { photoBodyParser } from "./photoBodyParser.ts";
import { uploadPhoto } from "./uploadPhoto.ts";

const photoUploadSchema = z.object({
  slot: photoSlotSchema,
  photo: z
    .custom<Buffer>((value) => Buffer.isBuffer(value), "must be a JPEG, PNG or WebP file")
    .meta({ type: "string", format: "binary" }),
});

export const photoRoutes: Route[] = [
  defineRoute({
    operationId: "uploadPhoto",
    method: "post",
    path: "/reports/:id/photos",
    summary: "Upload the photo of one slot; the last one starts generation",
    rateLimit: "write",
    params: uuidParamsSchema,
    bodyParser: photoBodyParser,
    body: photoUploadSchema,
    response: reportSchema,
    handle: (dependencies, { user, params, body }) =>
      uploadPhoto(dependencies, user.id, params.id, body),
  }),
];
