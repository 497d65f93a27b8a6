export {default as ForageHarvesterArtwork} from './forage-harvester.svg';
export {default as ForageWagonArtwork} from './forage-wagon.svg';
export {default as Logo} from './logo.svg';
export {default as SlurryTankerArtwork} from './slurry-tanker.svg';
export {default as TractorArtwork} from './tractor.svg';
export {default as TrailerArtwork} from './trailer.svg';
