import { Piscina } from "piscina";
import type { RgbImage } from "./rgbImage.ts";

export interface InferenceRequest {
  model: "toothDetector" | "markClassifier";
  image: RgbImage;
  /** For markClassifier: left, top, right and bottom of each tooth, as fractions of `image`. */
  boxCorners?: number[][];
}

/** Flattened output tensors by name, as training/toothnote_training/export.py defines them. */
type InferenceOutputs = Record<string, number[]>;

export type RunModel = (request: InferenceRequest) => Promise<InferenceOutputs>;

/**
 * onnxruntime-node computes synchronously, so it gets a thread of its own. Resolves once that
 * thread has loaded the models. An idle thread does not keep the process alive.
 */
export async function startInferenceWorker(): Promise<RunModel> {
  const pool = new Piscina<InferenceRequest | null, InferenceOutputs>({
    filename: new URL("./inferenceWorker.js", import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
  });
  await pool.run(null, { name: "waitUntilLoaded" });
  return (request) => pool.run(request);
}
