export interface TestLogin {
  subject: string;
  email: string;
  label: string;
  description: string;
}

export const TEST_LOGINS = {
  newAdult: {
    subject: "new-adult",
    email: "alex@example.com",
    label: "New adult",
    description: "Starts at profile setup",
  },
  returningAdult: {
    subject: "returning-adult",
    email: "sam@example.com",
    label: "Sam Taylor",
    description: "An adult with past reports and requests",
  },
  minor: {
    subject: "minor",
    email: "robin@example.com",
    label: "Robin Shah",
    description: "Aged 16, so reports use answers only",
  },
} satisfies Record<string, TestLogin>;
