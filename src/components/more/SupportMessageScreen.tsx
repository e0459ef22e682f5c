import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { findTextError } from "@/api/findTextError";
import type { FeedbackKind } from "@/api/generated";
import { FeedbackInputSchema } from "@/api/generated/schemas.gen";
import {
  Screen,
  ScreenHeader,
  ScreenTitle,
  SubmitBar,
  UnsavedChangesGuard,
} from "@/components/app";
import { EmptyState, Notice, TextField } from "@/components/ui";
import { useAccount } from "@/hooks/account/useAccount";
import { useSendSupportMessage } from "@/hooks/more/useSendSupportMessage";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useGoBack } from "@/hooks/ui/useGoBack";

const BODY_SCHEMA = FeedbackInputSchema.properties.body;

function SupportMessageScreen({ kind }: { kind: FeedbackKind }): ReactElement {
  const { t } = useTranslation(["more", "common"]);
  const router = useRouter();
  const goBack = useGoBack();
  const email = useAccount().data?.email ?? t("support.unknownEmail");
  const sendMessage = useSendSupportMessage();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { body: "" } });
  const header = <ScreenHeader title={t(`${kind}.title`)} />;
  useAnnouncement(sendMessage.isSuccess ? t(`${kind}.sentTitle`) : undefined);

  function validateBody(body: string): string | undefined {
    const error = findTextError(body, BODY_SCHEMA);
    return error && t(`support.bodyErrors.${error}`, { limit: BODY_SCHEMA.maxLength });
  }

  if (sendMessage.isSuccess) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkCircleFilled"
          title={t(`${kind}.sentTitle`)}
          description={t(`${kind}.sentMessage`, { email })}
          action={{ label: t("common:actions.done"), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <SubmitBar
          label={t(`${kind}.send`)}
          icon="send"
          onSubmit={handleSubmit(({ body }) => sendMessage.mutate({ kind, body: body.trim() }))}
          isBusy={formState.isSubmitting || sendMessage.isPending}
          error={sendMessage.error}
          offlineMessage={t("support.offline")}
        />
      }
    >
      <ScreenTitle title={t(`${kind}.heading`)} description={t(`${kind}.description`, { email })} />
      <Controller
        control={control}
        name="body"
        rules={{ validate: validateBody }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            multiline
            label={t(`${kind}.label`)}
            placeholder={t(`${kind}.placeholder`)}
            characterLimit={BODY_SCHEMA.maxLength}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {kind === "contact" && (
        <Notice
          title={t("support.urgentTitle")}
          message={t("support.urgentMessage")}
          onPress={() => router.navigate("/urgent-help")}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}

export function FeedbackScreen(): ReactElement {
  return <SupportMessageScreen kind="feedback" />;
}

export function ContactScreen(): ReactElement {
  return <SupportMessageScreen kind="contact" />;
}
