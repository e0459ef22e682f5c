import type { ReactElement } from "react";

import { Icon, Row } from "@/components/ui";
import { useOpenExternalUrl } from "@/hooks/ui/useOpenExternalUrl";

interface ExternalLinkRowProps {
  title: string;
  description?: string;
  url: string;
}

export function ExternalLinkRow({ title, description, url }: ExternalLinkRowProps): ReactElement {
  const openExternalUrl = useOpenExternalUrl();
  return (
    <Row
      role="link"
      title={title}
      description={description}
      trailing={<Icon name="externalLink" size={18} color="brand" />}
      onPress={() => openExternalUrl(url)}
    />
  );
}
