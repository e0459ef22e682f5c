import multer, { MulterError } from "multer";
import type { BodyParser } from "../../http/bodyParsers.ts";
import { ProblemError } from "../../http/problem.ts";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const parseMultipart = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 1, fieldSize: 100 },
}).single("photo");

/** Parses a multipart upload in memory into `{slot, photo}`. */
export const photoBodyParser: BodyParser = {
  mediaType: "multipart/form-data",
  middleware: (request, response, next) =>
    parseMultipart(request, response, (error: unknown) => {
      if (error) return next(toProblemError(error));
      request.body = { ...(request.body as object), photo: request.file?.buffer };
      next();
    }),
};

function toProblemError(error: unknown): ProblemError {
  return error instanceof MulterError && error.code === "LIMIT_FILE_SIZE"
    ? new ProblemError("photo_too_large", `photo must be at most ${MAX_PHOTO_BYTES} bytes`)
    : new ProblemError("invalid_request", 'The body must have a "slot" field and a "photo" file');
}
