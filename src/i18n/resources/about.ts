const OGL = "licensed under the Open Government Licence v3.0";

export const about = {
  title: "About",
  version: "Version {{version}}",
  summary: "A quick look at your teeth, written up to take to any dentist in the UK.",
  limits: {
    title: "What a report can't do",
    guidance: {
      title: "It's guidance, not a diagnosis",
      description: "It is built from your photos and answers, not from an examination.",
    },
    visibility: {
      title: "It can't see everything",
      description:
        "Photos can't see between teeth, under fillings or inside a tooth as an X-ray can.",
    },
    dentist: {
      title: "It never replaces a dentist",
      description:
        "It can miss things, or mark a tooth that is fine. Keep going to your check-ups.",
    },
  },
  privacy: {
    title: "Your privacy",
    photos: {
      title: "Photos are only for your report",
      description: "They are never shown to anyone or sold, and are deleted within 30 days.",
    },
    clinics: {
      title: "You choose what clinics get",
      description: "Your details reach a clinic only when you send it a request.",
    },
    deletion: {
      title: "You can change your mind",
      description:
        "Take back your consent in Profile, or delete your account. Both delete your photos at once.",
    },
  },
  contact: "Contact a real person",
  creditsTitle: "Data credits",
  creditsDescription: "Toothnote is built on public data. None of these sources endorses it.",
  creditGroups: {
    practices: "Practices",
    places: "Places and maps",
    photos: "Photo sets that trained the analysis",
    licences: "Licences and terms",
  },
  credits: {
    cqc: {
      title: "Care Quality Commission",
      description: `Practice details in England come from the Care Quality Commission. Contains CQC information, ${OGL}.`,
    },
    scotland: {
      title: "Public Health Scotland",
      description: `Contains public sector information from Public Health Scotland, ${OGL}.`,
    },
    wales: {
      title: "Healthcare Inspectorate Wales",
      description: `Source: Healthcare Inspectorate Wales. Contains public sector information ${OGL}.`,
    },
    northernIreland: {
      title: "HSC Business Services Organisation",
      description: `Contains public sector information from the Business Services Organisation, ${OGL}.`,
    },
    nhs: {
      title: "NHS website and NHS Service Search",
      description: `Information from the NHS website, ${OGL}. A clinic's page gives the date of its NHS status.`,
    },
    ons: {
      title: "Office for National Statistics",
      description: `Postcode Directory and Index of Place Names. Source: Office for National Statistics ${OGL}. Contains OS data © Crown copyright and database right 2024 and 2025. Contains Royal Mail data © Royal Mail copyright and database right 2025.`,
    },
    geoNames: { title: "GeoNames", description: "Towns and postcode districts, under CC BY 4.0." },
    googleMaps: {
      title: "Google Maps",
      description:
        "Maps and ratings on clinic pages. Google's terms and privacy policy apply to them.",
    },
    intraoralImages: {
      title: "Annotated intraoral image dataset for dental caries detection",
      description: "Ahmed, Ghori, Khalid and others, Scientific Data (2025), under CC BY 4.0.",
    },
    dentalai: {
      title: "Dentalai Computer Vision Project",
      description: "Pawan Valluri (2023), under CC BY 4.0.",
    },
    dentalMate: {
      title: "Intraoral Tooth Detection",
      description: "DentalMate6v on Roboflow, under CC BY 4.0.",
    },
    toothTypes: {
      title: "Dental_Dataset_Level3",
      description: "dataset-ntw3s on Roboflow, under CC BY 4.0.",
    },
    openGovernmentLicence: { title: "Open Government Licence v3.0", description: "" },
    creativeCommons: { title: "Creative Commons BY 4.0", description: "" },
    googlePrivacy: { title: "Google Privacy Policy", description: "" },
  },
} as const;
