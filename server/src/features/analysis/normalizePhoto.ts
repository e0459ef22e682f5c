import sharp from "sharp";

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 92;
const SUPPORTED_FORMATS = ["jpeg", "png", "webp"];

export class InvalidPhotoError extends Error {
  override readonly name = "InvalidPhotoError";

  constructor(
    readonly code: "photo_unreadable" | "photo_too_large",
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export interface NormalizedPhoto {
  /** Upright sRGB, at most MAX_SIDE_PX on the long side, with no metadata. */
  jpeg: Buffer;
  /** Pixels of `jpeg` per pixel of the oriented upload. */
  scale: number;
}

function throwDecodingError(cause: unknown): never {
  throw new InvalidPhotoError("photo_unreadable", "upload is not a complete image", { cause });
}

/** @throws InvalidPhotoError unless `upload` is a complete JPEG, PNG or WebP within the limit. */
export async function normalizePhoto(upload: Buffer): Promise<NormalizedPhoto> {
  if (upload.length === 0) {
    throw new InvalidPhotoError("photo_unreadable", "upload has 0 bytes");
  }
  // metadata() reads only the header, so the checks below run before any pixel is decoded.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwDecodingError);
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new InvalidPhotoError(
      "photo_unreadable",
      `upload format must be one of ${SUPPORTED_FORMATS.join(", ")}, received ${format}`,
    );
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new InvalidPhotoError(
      "photo_too_large",
      `upload must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  const jpeg = await image
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer()
    .catch(throwDecodingError);
  return { jpeg, scale: Math.min(1, MAX_SIDE_PX / Math.max(width, height)) };
}
