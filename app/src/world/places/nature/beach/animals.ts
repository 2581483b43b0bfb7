import type { Mover } from '../../place';
import { flipbook } from '../../terrain/drawing';
import { beachPalette } from './props';

const GULLS = `
  KN.......NK.........|....................
  .Nww...wwN..........|....................
  ..nww.wwn...........|..wwww.wwww.........
  ....nwwy............|KNn..nwwy.nNK.......
  ....................|....................
  ....................|.............K.....K
  ..............ww.ww.|..............ww.ww.
  .............K..w..K|................w...`;

export const gulls = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 420,
  drift: 4,
  frames: (night) => (night ? [] : flipbook(GULLS, beachPalette(night))),
});

export const MACAW = `
  ..rRR....
  .rwkrR...
  aawwrr...
  akrrrrr..
  k.rrryyr.
  ..qryybb.
  ..qrrbbb.
  ...qrrbbb
  ...k.k.rb
  .......rb
  ........r`;

export const SEAL_PUP = `
  ..wwwww........
  .mwwwwww.......
  mkwwwkwww......
  mkwwwkwwwww..ww
  mwwkwwwwwwwwww.
  .mmwmmwwwwwwmm.
  .nmmmmwnwwmmn..
  nn.nnnnnmmn....`;

export const SEAL = `
  ..nnnm..............
  .Nnnnnm.............
  NNknnkn.............
  NNknnkn..........n.m
  .Nmwkwm..........Nnn
  .NNmwmnnnnmm....Nnn.
  .NnmmnnnnnnnmmmnnN..
  .NnmmnnNnnnNnnnnN...
  .NNnnNNnnNNnnNNN....
  NnnKKKNnnKKKKK......`;

export const TURTLE = `
  .....oOOss..........
  ...oOOjssajs....vVV.
  ..oOOOjOssjssa.vvkVV
  .ojjjjjjjjjjjjevvvvv
  .joOOjOOOsjOOsvvaae.
  eaaaaaaaaevvVaae....
  vvveeeeevvvVee......`;

export const HATCHLING = `
  ..Osas.VV
  .OsOsavkV
  vVvvvVV..`;
