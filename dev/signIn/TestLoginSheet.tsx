import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { QueryState } from "@/components/app";
import { ProviderMark } from "@/components/auth/ProviderMark";
import { Button, IconDisc, Row, RowGroup, Sheet, Skeleton, Text } from "@/components/ui";

import { listTestLogins, useTestLoginPrompt } from "./testLoginIdentityProvider";

const PROVIDER_NAMES = { apple: "Apple", google: "Google" };
const LOGIN_TONES = ["brand", "info", "watch"] as const;
const TITLE = "Choose a test login";

export function TestLoginSheet(): ReactElement {
  const { provider, resolveLogin } = useTestLoginPrompt();
  const isOpen = resolveLogin !== undefined;
  const loginsQuery = useQuery({
    queryKey: ["testLogins"],
    queryFn: listTestLogins,
    enabled: isOpen,
  });

  return (
    <Sheet isOpen={isOpen} onClose={() => resolveLogin?.(null)} title={TITLE} isTitleHidden>
      <View className="items-center gap-1 pb-1">
        <View className="mb-1 h-12 w-12 items-center justify-center rounded-full bg-sunken">
          <ProviderMark provider={provider} size={24} />
        </View>
        <Text role="heading" variant="heading">
          {TITLE}
        </Text>
        <Text variant="secondary" color="muted" className="text-center">
          {`In development, these stand in for your ${PROVIDER_NAMES[provider]} account.`}
        </Text>
      </View>
      <QueryState query={loginsQuery} skeleton={<Skeleton className="h-52" />}>
        {(logins) => (
          <RowGroup>
            {logins.map((login, index) => (
              <Row
                key={login.subject}
                leading={<IconDisc icon="person" tone={LOGIN_TONES[index]} />}
                title={login.label}
                description={login.description}
                onPress={() => resolveLogin?.(login)}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <Button label="Cancel" variant="soft" tone="neutral" onPress={() => resolveLogin?.(null)} />
    </Sheet>
  );
}
