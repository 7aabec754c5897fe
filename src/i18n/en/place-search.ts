export const placeSearch = {
  title: 'Search',
  fieldLabel: 'Place, coordinates or map link',
  clearField: 'Clear the search',
  coordinates: 'Coordinates',
  savedLocations: 'Saved locations',
  moreLocations: 'The nearest %{shownCount} of %{total} matches. Type more to narrow them.',
  recent: 'Recent',
  clearRecent: 'Clear recent searches',
  currentPin: 'Current pin',
  formatsHint: 'With no signal, try 46.6012, 7.9034 or 46°36′04″N 7°54′12″E, or paste a full map link.',
  places: {
    title: 'Places',
    searching: 'Searching places',
    unavailable: 'Search unavailable',
    unavailableDetail:
      'Place names need a connection. You can still type coordinates, or move the pin by hand.',
  },
  noMatch: {
    title: 'Nothing found',
    text: 'Check the spelling. For coordinates, put the latitude first, like 46.6012, 7.9034.',
    link: 'This link holds no coordinates. Open it in your browser and copy the full address instead.',
  },
};
