import { create } from "zustand";

interface ToastContent {
  message: string;
  kind: "success" | "error";
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: ToastContent["kind"] = "success"): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
