jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

// The real pad answers from a web view. This one has always been drawn on.
jest.mock('react-native-signature-canvas', () => {
  const { useImperativeHandle } = require('react');
  const points = [0, 60, 120, 180].map((x) => ({ x, y: x % 120 }));
  return function SignatureCanvas({ ref, onGetData, onOK }) {
    useImperativeHandle(ref, () => ({
      getData: () => onGetData(JSON.stringify([{ points }])),
      readSignature: () => onOK('data:image/png;base64,iVBORw0KGgoA'),
    }));
    return null;
  };
});
