import expo.modules.pinnedtls.core.PinnedTls;
import expo.modules.pinnedtls.core.ServerCertificate;
import java.io.IOException;
import java.security.GeneralSecurityException;
import java.util.Scanner;

/** Reads one call a line from standard input, and prints "ok" and the result, or "error" and the exception. */
public final class PinnedTlsCli {
  public static void main(String[] arguments) {
    PinnedTls pinnedTls = new PinnedTls(Integer.parseInt(arguments[0]));
    Scanner input = new Scanner(System.in);
    while (input.hasNextLine()) {
      try {
        System.out.println("ok " + invokeFunction(pinnedTls, new Scanner(input.nextLine())));
      } catch (IOException | GeneralSecurityException exception) {
        System.out.println("error " + exception);
      }
    }
  }

  private static String invokeFunction(PinnedTls pinnedTls, Scanner call) throws IOException, GeneralSecurityException {
    String functionName = call.next();
    switch (functionName) {
      case "probeCertificate":
        ServerCertificate certificate = pinnedTls.probeCertificate(call.next(), call.nextInt());
        return certificate.fingerprint + " " + certificate.isTrustedBySystem;
      case "startProxy":
        return String.valueOf(pinnedTls.startProxy(call.next(), call.nextInt(), call.next()));
      case "stopProxy":
        pinnedTls.stopProxy(call.nextInt());
        return "";
      default:
        throw new IllegalArgumentException("Unknown functionName: " + functionName);
    }
  }
}
