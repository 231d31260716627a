export const RecordingPresets = { HIGH_QUALITY: { extension: ".m4a", sampleRate: 44_100 } };

export const setAudioModeAsync = jest.fn(async () => {});

export const getRecordingPermissionsAsync = jest.fn(async () => ({ status: "undetermined" }));

export const requestRecordingPermissionsAsync = jest.fn(async () => ({ status: "granted" }));
