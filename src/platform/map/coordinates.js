export const toLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });
