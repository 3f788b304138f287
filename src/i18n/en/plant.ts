export const scanner = {
  viewfinder: 'Camera: point it at a label',
  typeCode: 'Type the code',
  labelCode: 'Label code',
  codePlaceholder: 'Code, such as 1042-2',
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

export const itemStatuses = {
  received: 'Received',
  ready: 'Ready',
  loaded: 'Loaded',
  delivered: 'Delivered',
  notCollected: 'Not collected',
};

export const plant = {
  itemTitle: { carpet: 'Carpet', upholstery: 'Item' },
  status: 'Status',
  rack: 'Rack',
  rackPlaceholder: 'Such as B4',
  statusAndRack: 'Status and rack',
  markReady: 'Mark ready',
  reprintLabel: 'Print this label',
  otherItems: 'Also on this order',
  openOrder: 'Open the order',
  toReturn: 'To return',
  appointment: 'Appointment',
  complete: 'Complete',
  completeTitle: 'Complete this job?',
  completeMessage: 'The order goes through every stage to Delivered.',
  completeWithoutItems: 'It has no items, so nothing is charged.',
  completeConfirm: 'Yes, complete',
};

export const scanning = {
  open: 'Scan a label',
  modeLabel: 'What a scan does',
  modes: { open: 'Open', measure: 'Measure', ready: 'Ready', loaded: 'Load', delivered: 'Deliver' },
  titles: {
    open: 'Scan a label',
    measure: 'Measure carpets',
    ready: 'Put on a rack',
    loaded: 'Load carpets',
    delivered: 'Deliver carpets',
  },
  hints: {
    open: 'A label opens its carpet, and a receipt opens its order.',
    measure: 'Scan a label, type the width and length, and go on to the next.',
    ready: 'Type the rack, then scan each washed carpet as you put it there.',
    loaded: 'Scan each carpet as it goes into the van.',
    delivered: 'Scan each carpet as the customer takes it.',
  },
  applied: { ready: '{{code}} is ready', loaded: '{{code}} is loaded', delivered: '{{code}} is delivered' },
  repeated: {
    ready: '{{code}} is already ready',
    loaded: '{{code}} is already loaded',
    delivered: '{{code}} is already delivered',
  },
  handedBack: '{{code}} is handed back',
  notDelivered: '{{code}} was not marked as delivered',
  orderProgress: '{{doneCount}} of {{total}}',
  orderComplete: 'Nothing remains',
  scannedCount: 'Scanned · {{count}}',
  deliveringTo: 'Delivering to {{name}}',
  nextCustomer: 'Next customer',
  warnings: {
    notMeasured: 'It has no size, so it has no price yet. Measure it.',
    notWashed: 'It was not marked as ready. Check that it is washed.',
  },
  refusals: {
    notCollected: {
      title: '{{code}} is marked as not collected',
      message: 'If it is here, open it, tap Edit and switch that off.',
    },
    alreadyDelivered: {
      title: '{{code}} is recorded as delivered',
      message: 'Set it aside and ask the office.',
    },
    notPickedUp: { title: '{{code}} is still in Pickup', message: 'Mark its order as picked up first.' },
    cancelled: { title: '{{code}} is on a cancelled order', message: 'It goes back to the customer.' },
    notMeasured: { title: '{{code}} is not measured', message: 'Measure it before it is handed over.' },
  },
};

export const measuring = {
  saveAndNext: 'Save and scan the next',
  pricedPerPiece: '{{code}} is priced per piece and needs no size',
  orderMeasured: 'Every item is measured',
  sendPriceSms: 'Send price SMS',
};

export const handOver = {
  titles: { delivery: 'Hand over', return: 'Hand back' },
  handOverSome: 'Hand over some',
  scanOrTap: 'Scan or tap',
  confirm: {
    delivery: 'Hand over {{selectedCount}} of {{total}}',
    return: 'Hand back {{selectedCount}} of {{total}}',
  },
  saved: { delivery: 'Handed over: {{count}}', return: 'Handed back: {{count}}' },
  selected: '{{code}} is the right carpet',
  alreadySelected: '{{code}} is already ticked',
  wrongOrder: '{{code}} is not on this order',
  belongsTo: 'It belongs to {{name}}. Do not hand it over.',
  nothingLeft: 'Nothing to hand over',
  remainingCount: '{{count}} left',
  remainingTitle_one: 'Partly delivered: {{count}} item remains',
  remainingTitle_other: 'Partly delivered: {{count}} items remain',
  toReturnTitle_one: '{{count}} carpet to return',
  toReturnTitle_other: '{{count}} carpets to return',
};

export const bulk = {
  moveStage: 'Move stage',
  moveHint: 'Each order moves to its next stage.',
  orderCount_one: '{{count}} order',
  orderCount_other: '{{count}} orders',
  moveTitle_one: 'Move {{count}} order to {{stage}}?',
  moveTitle_other: 'Move {{count}} orders to {{stage}}?',
  moveConfirm: 'Move',
  moved_one: '{{count}} order moved to {{stage}}',
  moved_other: '{{count}} orders moved to {{stage}}',
  amountDue: '{{amount}} is still due and stays on account.',
  unmeasured_one: '{{count}} order has items that are not measured.',
  unmeasured_other: '{{count}} orders have items that are not measured.',
  skipped_one: '{{count}} other order stays as it is.',
  skipped_other: '{{count}} other orders stay as they are.',
  nothingToMove: 'These orders are finished, or must be measured before they are delivered.',
};
