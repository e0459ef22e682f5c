import type { Generated, JSONColumnType, Selectable } from "kysely";
import type { PhotoSlot } from "../features/analysis/photoAnalysis.ts";
import type { LabelledAnswer } from "../features/questionnaires/schemas.ts";
import type {
  RejectedPhoto,
  ReportContent,
  ReportFailure,
  ReportMode,
  ReportStatus,
} from "../features/reports/schemas.ts";

export interface ReportTables {
  questionnaires: {
    id: Generated<string>;
    userId: string;
    answers: JSONColumnType<LabelledAnswer[]>;
    createdAt: Date;
  };
  reports: {
    id: Generated<string>;
    userId: string;
    questionnaireId: string;
    mode: ReportMode;
    status: ReportStatus;
    skipUnusablePhotos: Generated<boolean>;
    rejectedPhotos: JSONColumnType<RejectedPhoto[], undefined>;
    content: JSONColumnType<ReportContent | null, undefined>;
    failureCode: ReportFailure["code"] | null;
    periodMonth: string | null;
    createdAt: Date;
    queuedAt: Date | null;
    readyAt: Date | null;
  };
  photos: {
    id: Generated<string>;
    reportId: string;
    slot: PhotoSlot;
    storageKey: string;
    isStored: Generated<boolean>;
    uploadedAt: Date;
    purgeAfter: Date;
  };
}

export type ReportRow = Selectable<ReportTables["reports"]>;
export type PhotoRow = Selectable<ReportTables["photos"]>;
