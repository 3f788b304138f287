export const scanner = {
  viewfinder: 'Camera: point it at a label',
  typeCode: 'Type the code',
  labelCode: 'Label code',
  codePlaceholder: 'Label code, such as 1042-2',
  submitCode: 'Enter the code',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  useCamera: 'Use the camera',
  handheldTitle: 'Ready for your scanner',
  handheldMessage: 'Scan a label with a handheld scanner, or type its code.',
  deniedTitle: 'Kirkit may not use the camera',
  deniedMessage: 'Allow it in the settings to scan labels, or type the code.',
  unavailableTitle: 'No camera is available',
  unavailableMessage: 'Type the code on the label, or use a handheld scanner.',
  notSaved: 'This scan was not saved',
  failures: {
    unreadable: {
      title: 'This is not a Kirkit label',
      message: 'Scan the QR code on the label, or type a code such as 1042-2.',
    },
    unknown: {
      title: 'Unknown label',
      message: 'It belongs to none of the orders on this device. Check the code, or ask the office.',
    },
    ambiguous: {
      title: 'Several carpets have this code',
      message: 'Scan the QR code instead.',
    },
    receipt: { title: 'This is a receipt', message: 'Scan the label on the carpet.' },
    removed: {
      title: 'This carpet is not on its order',
      message: 'It was removed, or has not synced yet. Set it aside and ask the office.',
    },
  },
};
