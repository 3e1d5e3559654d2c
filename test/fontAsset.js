// Metro resolves an imported font to a numeric asset ID.
module.exports = 1;
