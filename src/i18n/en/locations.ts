export const locations = {
  approximate: 'Approximate location',
  distanceFromPlant: 'About {{distance}} from the plant',
  exact: 'Location set',
  findingPosition: 'Finding your position…',
  label: 'Location',
  link: 'Maps link or coordinates',
  linkErrors: {
    invalidCoordinates:
      'These coordinates are not a real place. Latitude comes first, as in 40.9869, 29.0259.',
    noCoordinates:
      'There are no coordinates in this text. Drop a pin in your maps app and copy its coordinates.',
    shortLink: 'A short link holds no coordinates. Open it, then copy the coordinates or the full link.',
  },
  mapsAppFailed: 'No maps app could be opened',
  pasteLink: 'Paste a link',
  pin: 'Pin on the map',
  pinHint: 'Tap the building to put the pin there.',
  pinHintWithoutStreets:
    'Tap to put the pin. This map has no streets, so the location is marked as approximate.',
  pinMap: 'Map for the pin',
  positionDenied: 'Kirkit is not allowed to use your location.',
  positionUnavailable: 'Your position was not found. Turn location on, or try again outdoors.',
  useCentre: 'Centre of {{neighbourhood}} (approximate)',
  useMyPosition: 'Use my position',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};

export const durations = { hours: '{{hours}} h', minutes: '{{minutes}} min' };
