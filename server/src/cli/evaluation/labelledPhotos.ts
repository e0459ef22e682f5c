import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { z } from "zod";
import type { Box } from "../../features/analysis/box.ts";
import type { PhotoSlot } from "../../features/analysis/photoAnalysis.ts";

export const SPLITS = ["train", "validation", "test"] as const;
export type Split = (typeof SPLITS)[number];

const DATASETS = ["zenodo_caries", "dentalai", "dentalmate_teeth", "tooth_types"] as const;
type Dataset = (typeof DATASETS)[number];

const viewSchema = z.enum([
  "frontal",
  "lateral",
  "frontal_or_lateral",
  "occlusal_upper",
  "occlusal_lower",
  "occlusal",
  "partial",
]);
type View = z.infer<typeof viewSchema>;

const SLOTS_BY_VIEW: Record<View, PhotoSlot[]> = {
  frontal: ["front"],
  lateral: ["front"],
  frontal_or_lateral: ["front"],
  occlusal_upper: ["upper"],
  occlusal_lower: ["lower"],
  occlusal: ["upper", "lower"],
  partial: ["front", "upper", "lower"],
};

const cocoSchema = z.object({
  categories: z.array(z.object({ id: z.number(), name: z.string() })),
  images: z.array(
    z.object({ id: z.number(), file_name: z.string(), split: z.enum(SPLITS), view: viewSchema }),
  ),
  annotations: z.array(
    z.object({
      image_id: z.number(),
      category_id: z.number(),
      bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    }),
  ),
});

export interface Label {
  category: string | undefined;
  box: Box;
}

export interface LabelledPhoto {
  dataset: Dataset;
  path: string;
  view: View;
  /** The slots that `view` allows: more than one where the dataset does not label the jaw. */
  slots: PhotoSlot[];
  labels: Label[];
}

async function loadDataset(
  photoDirectory: string,
  dataset: Dataset,
  split: Split,
): Promise<LabelledPhoto[]> {
  const compressed = await readFile(join(photoDirectory, dataset, "annotations.json.gz"));
  const coco = cocoSchema.parse(JSON.parse(gunzipSync(compressed).toString()));
  const categoryNames = new Map(coco.categories.map(({ id, name }) => [id, name]));
  return coco.images
    .filter((image) => image.split === split)
    .map((image) => ({
      dataset,
      path: join(photoDirectory, dataset, image.file_name),
      view: image.view,
      slots: SLOTS_BY_VIEW[image.view],
      labels: coco.annotations
        .filter((annotation) => annotation.image_id === image.id)
        .map(({ category_id, bbox: [x, y, width, height] }) => ({
          category: categoryNames.get(category_id),
          box: { x, y, width, height },
        })),
    }));
}

export async function loadLabelledPhotos(
  photoDirectory: string,
  split: Split,
): Promise<LabelledPhoto[]> {
  const datasets = DATASETS.map((dataset) => loadDataset(photoDirectory, dataset, split));
  return (await Promise.all(datasets)).flat();
}

export function selectBoxes(photo: LabelledPhoto, categories: Label["category"][]): Box[] {
  return photo.labels.filter(({ category }) => categories.includes(category)).map(({ box }) => box);
}
