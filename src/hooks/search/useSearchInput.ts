import { type QueryKey, useIsFetching } from "@tanstack/react-query";
import { useState } from "react";

import { useIsOnline } from "@/hooks/network/useIsOnline";

interface LengthLimits {
  minLength?: number;
  maxLength?: number;
}

export interface SearchInput {
  /** The typed text, trimmed and with single spaces. */
  searchText: string;
  status: "empty" | "tooShort" | "searchable";
  minLength: number;
  clearText: () => void;
  /** The props of a SearchField. */
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    maxLength: number | undefined;
    editable: boolean;
    isBusy: boolean;
  };
}

/** Holds a search field's text, within the length limits of the query parameter's JSON Schema. */
export function useSearchInput(
  { minLength = 1, maxLength }: LengthLimits,
  getQueryKey: (searchText: string) => QueryKey,
): SearchInput {
  const [value, setValue] = useState("");
  const isOnline = useIsOnline();
  const searchText = value.replace(/\s+/g, " ").trim();
  const isBusy = useIsFetching({ queryKey: getQueryKey(searchText) }) > 0;

  function getStatus(): SearchInput["status"] {
    if (searchText === "") return "empty";
    return searchText.length < minLength ? "tooShort" : "searchable";
  }

  return {
    searchText,
    status: getStatus(),
    minLength,
    clearText: () => setValue(""),
    fieldProps: { value, onChangeText: setValue, maxLength, editable: isOnline, isBusy },
  };
}
