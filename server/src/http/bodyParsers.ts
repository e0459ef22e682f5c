import express, { type RequestHandler } from "express";

export const MAX_BODY_BYTES = 64 * 1024;

export interface BodyParser {
  mediaType: string;
  middleware: RequestHandler;
}

export const jsonBodyParser: BodyParser = {
  mediaType: "application/json",
  middleware: express.json({ limit: MAX_BODY_BYTES }),
};

export const formBodyParser: BodyParser = {
  mediaType: "application/x-www-form-urlencoded",
  middleware: express.urlencoded({ limit: MAX_BODY_BYTES }),
};
