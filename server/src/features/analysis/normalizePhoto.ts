import sharp from "sharp";

const MAX_PIXEL_COUNT = 50_000_000;
/** A progressive JPEG or interlaced PNG is held in memory whole, at up to 8 bytes per pixel. */
const MAX_PROGRESSIVE_PIXEL_COUNT = 13_000_000;
const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 92;
const SUPPORTED_SIGNATURES = /^(\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP)/s;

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
  // Checked first, so that an upload never reaches sharp's SVG, TIFF or HEIF parser.
  if (!SUPPORTED_SIGNATURES.test(upload.toString("latin1", 0, 12))) {
    throw new InvalidPhotoError("photo_unreadable", "upload must be a JPEG, PNG or WebP file");
  }
  // metadata() reads only the header, so the size check runs before any pixel is decoded.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { width, height, isProgressive } = await image.metadata().catch(throwDecodingError);
  const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (width * height > maxPixelCount) {
    throw new InvalidPhotoError(
      "photo_too_large",
      `upload must have at most ${maxPixelCount} pixels, received ${width}x${height}`,
    );
  }
  const jpeg = await image
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer()
    .catch(throwDecodingError);
  return { jpeg, scale: Math.min(1, MAX_SIDE_PX / Math.max(width, height)) };
}
