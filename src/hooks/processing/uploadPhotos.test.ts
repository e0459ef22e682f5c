import { apiMock } from "@test/apiMock";
import { buildUnfinishedReport } from "@test/factories";
import { buildCompleteDraft } from "@test/newReportFactories";
import { UPLOAD_PATH } from "@test/newReportServer";

import { cachePhotoFiles } from "@/services/photoFiles";
import { setDraft } from "@/stores/reportDraftStore";

import { uploadPhotos } from "./uploadPhotos";

const appendSpy = jest.spyOn(FormData.prototype, "append");

beforeEach(async () => {
  apiMock.onPost(UPLOAD_PATH).reply(200, buildUnfinishedReport());
  setDraft(buildCompleteDraft());
  await uploadPhotos(
    {
      photoFiles: { ...cachePhotoFiles, hasPhoto: () => true },
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    },
    buildUnfinishedReport(),
  );
});

it("sends a FormData body with the multipart/form-data content type", () => {
  const [request] = apiMock.history.post;

  expect(request.data).toBeInstanceOf(FormData);
  expect(request.headers["Content-Type"]).toBe("multipart/form-data");
});

it("appends a file part with uri, name and type", () => {
  expect(appendSpy).toHaveBeenCalledWith("photo", {
    uri: expect.stringMatching(/^file:.*\/front\.jpg$/),
    name: "front.jpg",
    type: "image/jpeg",
  });
});
