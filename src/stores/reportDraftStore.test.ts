import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMemoryPhotoFiles } from "@test/captureFakes";
import { buildCompleteDraft } from "@test/newReportFactories";
import { createTestServices } from "@test/testServices";

import { clearUserData } from "./clearUserData";
import { getDraft, setDraft, updateDraft, useReportDraftStore } from "./reportDraftStore";

const STORAGE_KEY = "toothnote.reportDraft";
const CREATED_AT = "2027-01-09T09:00:00.000Z";

/** Every later release has to open this. */
const VERSION_1_JSON = `{"version":1,"state":{"draft":{
  "mode":"photo","step":"processing","questionIndex":1,"questionnaireId":null,"reportId":null,
  "createdAt":"${CREATED_AT}","answers":{"pain":["mild"],"concerns":["none"]},
  "photos":{
    "front":{"fileName":"front.jpg","issue":null,"rejectionCount":0,"isConfirmed":true,"isUploaded":false},
    "upper":{"fileName":"upper.jpg","issue":null,"rejectionCount":0,"isConfirmed":true,"isUploaded":false},
    "lower":{"fileName":"lower.jpg","issue":null,"rejectionCount":0,"isConfirmed":true,"isUploaded":false}
  }}}}`;

async function readStoredState() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)).state;
}

it("writes each change to the device", async () => {
  setDraft(buildCompleteDraft());

  updateDraft({ questionnaireId: "q1" });

  expect(await readStoredState()).toMatchObject({ draft: { questionnaireId: "q1" } });
});

it("restores a draft in format version 1", async () => {
  await AsyncStorage.setItem(STORAGE_KEY, VERSION_1_JSON);

  await useReportDraftStore.persist.rehydrate();

  expect(getDraft()).toEqual(buildCompleteDraft({ createdAt: CREATED_AT }));
});

it("deletes the draft and its photos with the user's data", async () => {
  const photoFiles = createMemoryPhotoFiles(["front.jpg"]);
  setDraft(buildCompleteDraft());

  await clearUserData(createTestServices({ photoFiles }));

  expect(await readStoredState()).toEqual({ draft: null });
  expect(photoFiles.fileNames.size).toBe(0);
});

it("ignores an update when there is no draft", () => {
  updateDraft({ reportId: "r1" });

  expect(useReportDraftStore.getState().draft).toBeNull();
});
