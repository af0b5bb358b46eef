export default function tearDownTestRun(): void {}
