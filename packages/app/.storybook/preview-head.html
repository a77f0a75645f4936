<link rel="icon" href="data:," />
