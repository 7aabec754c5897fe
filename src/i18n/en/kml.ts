const NO_POINTS_TITLE = 'No points in this file';

export const kml = {
  import: {
    action: 'Import a KML file',
    shortAction: 'Import',
    running: 'Importing locations',
    added: { zero: 'No new locations', one: '1 location added', other: '%{formattedCount} locations added' },
    duplicateCount: { one: '1 duplicate skipped', other: '%{formattedCount} duplicates skipped' },
    noPointCount: {
      one: '1 item had no point, such as a track, an area or an address',
      other: '%{formattedCount} items had no point, such as tracks, areas or addresses',
    },
    shortenedNameCount: {
      one: '1 name shortened to 80 characters',
      other: '%{formattedCount} names shortened to 80 characters',
    },
    shortenedNotesCount: {
      one: '1 note shortened to 10,000 characters',
      other: '%{formattedCount} notes shortened to 10,000 characters',
    },
    failures: {
      unsupportedFile: {
        title: 'Unsupported file',
        message:
          'It is empty, incomplete, or not KML or KMZ, so nothing was imported. Export it again from the other app.',
      },
      fileTooLarge: {
        title: 'This file is too large',
        message:
          'The limit is 25 MB of KML, or 200 MB for a KMZ with its photos. Export it in smaller parts.',
      },
      addresses: {
        title: NO_POINTS_TITLE,
        message:
          'Its places have addresses but no coordinates. Open it in Google Earth, save it as KML there, and import that file.',
      },
      networkLink: {
        title: NO_POINTS_TITLE,
        message: 'It only links to a map online. Export it again with the network link option turned off.',
      },
      otherContent: {
        title: NO_POINTS_TITLE,
        message: 'Only pins with valid coordinates become locations. Tracks and areas do not.',
      },
      readFailed: {
        title: 'Could not open the file',
        message: 'Nothing was imported. Save the file to this device and try again.',
      },
      writeFailed: {
        title: 'Could not save the locations',
        message: 'Nothing was imported. Free some storage and try again.',
      },
    },
  },
  export: {
    action: 'Export as KML',
    matchesAction: 'Export the matches as KML',
    shortAction: 'Export',
    shortMatchesAction: 'Export these',
    documentName: 'Ridgelight locations',
    fileName: 'ridgelight-locations.kml',
    failedTitle: 'Could not export',
    failedMessage: 'Free some storage and try again.',
    largeTitle: 'Too large to import into Ridgelight',
    largeMessage: 'This export is over 25 MB. Search first to export your locations in smaller parts.',
  },
};
