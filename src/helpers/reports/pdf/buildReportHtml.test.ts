import { buildAccount, buildReport, buildToothMap } from "@test/factories";

import { buildReportHtml } from "./buildReportHtml";

it.each([
  ["name", "Sam Taylor"],
  ["date of birth", "Born 11 May 1990"],
  ["score", ">78<"],
  ["FDI number on the map", ">36<"],
  ["UK notation on the map", ">LL6<"],
  ["tooth note", "A dark patch worth showing a dentist."],
  ["finding", "Your photos show dark marks on two back teeth."],
  ["question", "Could you look at the dark patch on my lower left first molar?"],
  ["answer", ">Mild<"],
  ["disclaimer", "Guidance, not a diagnosis."],
])("includes the %s", (_description, expectedText) => {
  expect(buildReportHtml(buildReport(), buildAccount())).toContain(expectedText);
});

it.each([true, false])("includes the urgent notice only when isUrgent (%s)", (isUrgent) => {
  const html = buildReportHtml(buildReport({ isUrgent }), buildAccount());

  expect(html.includes("Get help today")).toBe(isUrgent);
});

it("references no image or other resource", () => {
  expect(buildReportHtml(buildReport(), buildAccount())).not.toMatch(/src=|href=|url\(|@import/);
});

it("escapes markup in the name, notes, findings, questions and answers", () => {
  const text = `<i>"A" & 'B'</i>`;
  const report = buildReport({
    toothMap: buildToothMap({ 36: { level: "concern", note: text } }),
    findings: [text],
    questionsToAsk: [text],
    answers: [{ questionId: "pain", value: ["mild"], title: text, labels: [text] }],
  });

  const html = buildReportHtml(report, buildAccount({ displayName: text }));

  expect(html).not.toContain("<i>");
  expect(html.match(/&lt;i&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;\/i&gt;/g)).toHaveLength(6);
});
