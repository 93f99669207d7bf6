import '../src/images';
