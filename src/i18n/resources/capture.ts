export const capture = {
  title: "Photos",
  photoNumber: "Photo {{number}} of {{total}}",
  photoLabel: "Your photo: {{name}}",
  answersSaved: "Your answers are saved",
  tryAgain: "Try again",
  intro: {
    title: "Now for three photos",
    privacyTitle: "Just your teeth, just for your report.",
    privacyMessage:
      "We keep only what's inside the frame. Photos are never shown to anyone or sold, and are deleted within 30 days.",
    action: "Open camera",
  },
  tips: {
    title: "Tips for clear photos",
    light: { title: "Find good light", description: "Face a window or a lamp." },
    distance: { title: "Fill the guide", description: "Stay a hand's length away." },
    assistance: {
      title: "Ask someone to help",
      description: "Or use the back camera and the timer.",
    },
  },
  slots: {
    front: {
      name: "Front smile",
      instruction: "Bite gently, give your biggest smile and line your teeth up with the guide.",
      reviewPrompt: "Can you see your top and bottom front teeth? If not, take it again.",
    },
    upper: {
      name: "Upper teeth",
      instruction: "Open wide, tilt your head back and line your top teeth up with the guide.",
      reviewPrompt: "Can you see your top teeth, right to the back? If not, take it again.",
    },
    lower: {
      name: "Lower teeth",
      instruction: "Open wide, tip your chin down and line your bottom teeth up with the guide.",
      reviewPrompt: "Can you see your bottom teeth, right to the back? If not, take it again.",
    },
  },
  captions: {
    starting: "Starting the camera",
    light: "Face a window or a light",
    holdStill: "Hold still",
    checking: "Checking your photo",
    failed: "That didn't work. Try again.",
    usable: "Bright and sharp",
  },
  controls: {
    shutter: "Take photo",
    cancelTimer: "Stop the timer",
    timer: "Timer",
    timerLabel: "Timer, 3 seconds",
    light: "Light",
    flip: "Flip",
    switchFrom: { front: "Flip to the back camera", back: "Flip to the front camera" },
    tips: "Tips",
  },
  review: {
    use: "Use photo",
    retake: "Retake",
    useAnyway: "Use it anyway",
    skipNote:
      "You can go on with this one. If we can't read it, your report will leave those teeth out.",
  },
  issues: {
    too_dark: {
      title: "That's a bit dark",
      label: "Too dark",
      advice: "Try facing a window, or turn on Light next to the camera button.",
      reminder: "Try more light this time",
    },
    blurred: {
      title: "That's a bit blurry",
      label: "Blurry",
      advice: "Hold the phone still, a little further from your mouth. The timer can help.",
      reminder: "Hold very still this time",
    },
    wrong_slot: {
      title: "That's a different view",
      label: "Different teeth",
      advice: "Tilt your head until your teeth match the shape of the guide.",
      reminder: "Match the guide's shape",
    },
    no_mouth: {
      title: "We can't see your teeth",
      label: "No teeth found",
      advice: "Move closer, and keep your lips out of the way.",
      reminder: "Move closer this time",
    },
    file_lost: {
      title: "That photo won't open",
      label: "Couldn't be opened",
      advice: "Your phone may have cleared it to save space.",
      reminder: "Please take this one again",
    },
  },
  denied: {
    title: "Toothnote needs your camera",
    message:
      "We can't make your report without three photos of your teeth. Allow the camera in Settings, then come back.",
    openSettings: "Open Settings",
    settingsFailed: "Open your phone's Settings, find Toothnote and allow the camera.",
  },
  unavailable: {
    title: "The camera didn't start",
    message: "Another app may be using it. Close that app and try again, or use the other camera.",
  },
} as const;
