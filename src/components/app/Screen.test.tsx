import { renderScreen } from "@test/render";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from "react-native";

import { TextField } from "@/components/ui";

import { Screen } from "./Screen";

it("centres the focused input in the space above the keyboard", async () => {
  const inputTop = 500;
  const inputHeight = 100;
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 320, inputHeight),
  });
  await renderScreen(
    <Screen>
      <TextField label="Note" multiline />
    </Screen>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  const showEvent = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  await act(async () =>
    DeviceEventEmitter.emit(showEvent, { endCoordinates: { screenY: 400, height: 300 } }),
  );
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 300 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: 400 });
});
