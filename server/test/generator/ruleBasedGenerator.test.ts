import { expect, it } from "vitest";
import { buildAnswers } from "../../dev/buildAnswers.ts";
import {
  PHOTO_SLOTS,
  type PhotoAnalysis,
  type PhotoSlot,
} from "../../src/features/analysis/photoAnalysis.ts";
import { createRuleBasedGenerator } from "../../src/features/reports/generator/ruleBasedGenerator.ts";

const ANALYSES: Record<PhotoSlot, PhotoAnalysis> = {
  front: { rejectionCode: null, teeth: [{ fdi: 11, level: "none", boundingBox: [0, 0, 9, 9] }] },
  upper: { rejectionCode: "blurred", teeth: [] },
  lower: { rejectionCode: null, teeth: [{ fdi: 36, level: "watch", boundingBox: [0, 0, 9, 9] }] },
};

function generateReport({ skipUnusablePhotos }: { skipUnusablePhotos: boolean }) {
  const generator = createRuleBasedGenerator({
    analyzePhoto: async (_jpeg, slot) => ANALYSES[slot],
  });
  const photos = PHOTO_SLOTS.map((slot) => ({ slot, jpeg: Buffer.alloc(0) }));
  return generator.generateReport({
    mode: "photo",
    answers: buildAnswers(),
    photos,
    skipUnusablePhotos,
  });
}

it("fails with the slot and reason of a rejected photo", async () => {
  expect(await generateReport({ skipUnusablePhotos: false })).toEqual({
    status: "failed",
    failure: { code: "photos_unusable", slots: [{ slot: "upper", reason: "blurred" }] },
  });
});

it("assesses only the teeth of usable photos when skipUnusablePhotos is true", async () => {
  const { content } = await generateReport({ skipUnusablePhotos: true });
  const assessedTeeth = content.toothMap.filter((tooth) => tooth.isAssessed);
  expect(assessedTeeth.map((tooth) => tooth.fdi)).toEqual([11, 36]);
});

it("says which photo was skipped", async () => {
  const { content } = await generateReport({ skipUnusablePhotos: true });
  expect(content.findings).toContainEqual(
    expect.stringContaining("Your photo of your upper teeth couldn't be read"),
  );
});
