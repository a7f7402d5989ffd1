export * from './OilFilm';
export * from './OilMap';
export * from './WornTrack';
