import { describe, expect, it } from "vitest";
import { findBookingRecipient } from "../../src/features/practices/queries.ts";
import { practiceSchema } from "../../src/features/practices/schemas.ts";
import { createTestPractice } from "../support/practices.ts";
import { startTestServer } from "../support/testServer.ts";
import { createTestUser, MINOR_DATE_OF_BIRTH } from "../support/users.ts";

const server = await startTestServer();
const adult = await createTestUser(server);
const minor = await createTestUser(server, { dateOfBirth: MINOR_DATE_OF_BIRTH });

describe("GET /practices/:id", () => {
  it("returns exactly the documented fields, which exclude bookingEmail", async () => {
    const { id } = await createTestPractice(server.db);

    const { body } = await adult.api.get(`/practices/${id}`).expect(200);

    expect(practiceSchema.strict().parse(body)).toMatchObject({ id, acceptsRequests: true });
  });

  it.each([
    ["an adult", adult, { nhsAccepting: false, nhsConfirmedOn: "2026-07-01" }],
    ["an under-18", minor, { nhsAccepting: true, nhsConfirmedOn: "2026-08-01" }],
  ])("gives %s the NHS status of their age group", async (_, user, expected) => {
    const { id } = await createTestPractice(server.db, {
      nhsAcceptingAdults: false,
      nhsAdultsConfirmedOn: "2026-07-01",
      nhsAcceptingChildren: true,
      nhsChildrenConfirmedOn: "2026-08-01",
    });

    const { body } = await user.api.get(`/practices/${id}`).expect(200);

    expect(body).toMatchObject(expected);
  });

  it("returns a closed practice as not listed", async () => {
    const { id } = await createTestPractice(server.db, { isOpen: false });

    const { body } = await adult.api.get(`/practices/${id}`).expect(200);

    expect(body.isListed).toBe(false);
  });

  it("returns 404 for an unknown id", async () => {
    await adult.api.get("/practices/unknown").expect(404);
  });
});

describe("booking requests", () => {
  it.each([
    ["has no email", { bookingEmail: null }],
    ["has an expired email", { bookingEmailExpiresOn: "2020-01-01" }],
    ["has closed", { isOpen: false }],
  ])("are not accepted by a practice that %s", async (_, overrides) => {
    const { id, name } = await createTestPractice(server.db, overrides);

    const { body } = await adult.api.get(`/practices/${id}`).expect(200);

    expect(body.acceptsRequests).toBe(false);
    expect(await findBookingRecipient(server.db, id)).toEqual({ name, bookingEmail: null });
  });
});
