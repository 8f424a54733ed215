import { AccessibilityInfo } from 'react-native';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

beforeEach(() => announce.mockClear());

/** All that VoiceOver or TalkBack has been given to say in this test. */
export const announced = (): string[] => announce.mock.calls.map(([words]) => words);
