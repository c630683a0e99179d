"""Maps the rows of a result table to the samples and analytes of one order."""
